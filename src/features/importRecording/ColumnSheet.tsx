import type { ReactElement } from 'react';
import { INPUT_KINDS } from '@/core/experiment/inputKinds';
import { createRole, setRole } from '@/core/recordings/editMapping';
import { getSensorLabel } from '@/core/recordings/matchInputs';
import { findQuantity, findUnit, QUANTITIES } from '@/core/recordings/quantities';
import type { ColumnMapping, ColumnReference, ColumnRole } from '@/core/recordings/types';
import { Select } from '@/ui/Select';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { describeFirstValues } from './describeRecording';

const SOURCE_OPTIONS = [
  { value: 'none', label: 'Not used' } as const,
  { value: 'time', label: 'Time' } as const,
  ...INPUT_KINDS.map((kind) => ({ value: kind, label: getSensorLabel(kind) })),
];

interface ColumnSheetProps {
  reference: ColumnReference;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
  onClose(): void;
}

/** Corrects what one column holds. */
export function ColumnSheet(props: ColumnSheetProps): ReactElement {
  const { reference, mapping, onChange, onClose } = props;
  const { column } = reference;
  const role = mapping.get(column);
  const changeRole = (newRole: ColumnRole | null): void =>
    onChange(setRole(mapping, reference, newRole));

  return (
    <Sheet
      title={column.header}
      onClose={onClose}
      footer={<TextButton label="Done" onPress={onClose} />}
    >
      <Text tone="secondaryText" isNumeric>
        First values: {describeFirstValues(column)}
      </Text>
      <Select
        label="Read as"
        options={SOURCE_OPTIONS}
        value={role ? role.source : 'none'}
        onChange={(source) =>
          changeRole(source === 'none' ? null : createRole(mapping, reference, source))
        }
      />
      {role && <RoleFields role={role} onChange={changeRole} />}
    </Sheet>
  );
}

interface RoleFieldsProps {
  role: ColumnRole;
  onChange(role: ColumnRole): void;
}

function RoleFields({ role, onChange }: RoleFieldsProps): ReactElement {
  const quantities = QUANTITIES.filter(({ source }) => source === role.source);
  const units = findQuantity(role.source, role.channel)?.units ?? [];

  function changeChannel(channel: string): void {
    const newUnits = findQuantity(role.source, channel)?.units ?? [];
    const unit = newUnits.length === 1 ? newUnits[0] : findUnit(newUnits, role.unit ?? '');
    onChange({ ...role, channel, unit: unit?.symbol ?? null });
  }

  return (
    <>
      {quantities.length > 1 && (
        <Select
          label="Value"
          options={quantities.map(({ channel, name }) => ({ value: channel, label: name }))}
          value={role.channel}
          onChange={changeChannel}
        />
      )}
      {(units.length > 1 || (units.length === 1 && role.unit === null)) && (
        <Select
          label="Unit"
          options={units.map(({ symbol }) => ({ value: symbol, label: symbol || 'None' }))}
          value={role.unit}
          onChange={(unit) => onChange({ ...role, unit })}
        />
      )}
      {role.source && /^[xyz]$/.test(role.channel) && (
        <SwitchRow
          label="Reverse the sign"
          caption="The sensor, unit and sign apply to x, y and z together."
          value={role.isInverted}
          onChange={(isInverted) => onChange({ ...role, isInverted })}
        />
      )}
    </>
  );
}
