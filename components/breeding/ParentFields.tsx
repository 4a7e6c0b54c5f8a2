import { SelectField } from '@/components/ui/SelectField';
import { useParentChoices } from '@/hooks/breeding/useParentChoices';

import { KinshipNote } from './KinshipNote';

const NO_SECOND_PARENT = { value: null, label: 'Same group', detail: 'Both parents live together' };

export interface Parents {
  groupId: string;
  secondGroupId: string | null;
}

interface SecondParentFieldProps extends Parents {
  /** The brood whose parents are being changed. */
  broodId?: string;
  onChange: (secondGroupId: string | null) => void;
}

export function SecondParentField({
  groupId,
  secondGroupId,
  broodId,
  onChange,
}: SecondParentFieldProps) {
  const choices = useParentChoices({ partnerId: groupId, broodId });
  return (
    <>
      {choices.length > 0 && (
        <SelectField
          label="Other parent"
          options={[NO_SECOND_PARENT, ...choices]}
          value={secondGroupId}
          hint={choices.find((choice) => choice.value === secondGroupId)?.detail}
          onChange={onChange}
        />
      )}
      <KinshipNote groupId={groupId} secondGroupId={secondGroupId} />
    </>
  );
}

interface ParentFieldsProps {
  /** `groupId` is empty until the keeper chooses. */
  value: Parents;
  onChange: (parents: Parents) => void;
  broodId?: string;
  error?: string;
}

export function ParentFields({ value, onChange, broodId, error }: ParentFieldsProps) {
  const { groupId, secondGroupId } = value;
  const choices = useParentChoices({ broodId });
  return (
    <>
      <SelectField
        label="Pair or group"
        placeholder="Choose the parents"
        emptyMessage="Add the parents to your stock first"
        options={choices}
        hint={choices.find((choice) => choice.value === groupId)?.detail}
        value={groupId}
        error={error}
        onChange={(id) =>
          onChange({ groupId: id, secondGroupId: id === secondGroupId ? null : secondGroupId })
        }
      />
      {groupId !== '' && (
        <SecondParentField
          {...value}
          broodId={broodId}
          onChange={(id) => onChange({ groupId, secondGroupId: id })}
        />
      )}
    </>
  );
}
