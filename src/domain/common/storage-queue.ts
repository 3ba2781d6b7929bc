import { ignoreReportedFailure } from "./storage-failure";

/** Runs storage operations in order, which expo-sqlite does not promise for concurrent ones. */
export class StorageQueue {
  private lastOperation: Promise<void> = Promise.resolve();

  /** Settles like `operation`. A caller may ignore the result, and a failure does not stop the queue. */
  enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(ignoreReportedFailure);
    return result;
  }
}
