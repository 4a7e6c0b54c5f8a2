// PLACEHOLDER: its owner replaces this file.
export function GroupBreedingSection(_props: { groupId: string }) {
  return null;
}
