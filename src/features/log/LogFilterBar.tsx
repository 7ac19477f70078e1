import type { ReactElement } from 'react';

import { LOG_FLAG_LABELS, type LogFlag } from '../../domain/labels';
import type { LogFilter } from '../../domain/logFilter';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { TextBox } from '../../ui/form/TextField';
import { listOptions } from '../../ui/options';
import { HorizontalStack } from '../../ui/Stack';

interface LogFilterBarProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

export function LogFilterBar({ filter, onChange }: LogFilterBarProps): ReactElement {
  const toggleFlag = (kind: LogFlag['kind']) => {
    const flagKinds = filter.flagKinds.includes(kind)
      ? filter.flagKinds.filter((otherKind) => otherKind !== kind)
      : [...filter.flagKinds, kind];
    onChange({ ...filter, flagKinds });
  };
  return (
    <Card>
      <TextBox
        label="Search notes"
        placeholder="Search notes"
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        clearButtonMode="always"
        returnKeyType="search"
      />
      <HorizontalStack overflow="wrap">
        {listOptions(LOG_FLAG_LABELS).map(({ value: kind, label }) => (
          <Chip
            key={kind}
            label={label}
            accessibilityLabel={`Show notes flagged ${label}`}
            role="checkbox"
            isChecked={filter.flagKinds.includes(kind)}
            onPress={() => toggleFlag(kind)}
          />
        ))}
      </HorizontalStack>
    </Card>
  );
}
