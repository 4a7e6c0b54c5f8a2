// PLACEHOLDER: its owner replaces this file.
export function BroodField(_props: {
  tankId: string;
  groupId: string | null;
  value: string | null | undefined;
  onChange: (broodId: string | null | undefined) => void;
}) {
  return null;
}
