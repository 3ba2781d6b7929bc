export function ResetLearningSheet(_props: {
  visible: boolean;
  onClose: () => void;
}): null {
  return null;
}
