import { Text } from '../base/Text';

/** The red line of a row. It renders nothing without a `fix`. */
export function ProblemText({ fix }) {
  if (!fix) return null;
  return (
    <Text variant="supporting" color="error">
      {fix.message}
    </Text>
  );
}
