// PLACEHOLDER: its owner replaces this file.
import { TankIllustration } from '@/components/ui/TankIllustration';

/** The first photo of a tank or group, or its illustration. */
export function RecordThumbnail(props: { ownerId: string; isEmpty?: boolean; className?: string }) {
  return (
    <TankIllustration id={props.ownerId} isEmpty={props.isEmpty} className={props.className} />
  );
}
