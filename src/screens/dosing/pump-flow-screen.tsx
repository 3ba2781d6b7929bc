export function PumpFlowScreen(): null {
  return null;
}
