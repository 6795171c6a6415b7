import { Picker, Row, Spacer } from '@expo/ui';
import type { ReactElement } from 'react';

import { availableFormats, FORMATS, listedUnder, type Capabilities, type FormatId, type OutputKind } from '@/converter';
import { spacing } from '@/theme';

import { ControlLabel } from './ControlLabel';
import { FormText } from './FormText';
import { spokenName } from './spoken-name';

const LABELS: Record<OutputKind, string> = { image: 'Photos', video: 'Videos', audio: 'Audio' };

interface FormatPickerProps {
  kind: OutputKind;
  /** Undefined until the device has been tried. */
  capabilities?: Capabilities;
  value: FormatId;
  onChange: (format: FormatId) => void;
}

export function FormatPicker({ kind, capabilities, value, onChange }: FormatPickerProps): ReactElement {
  const formats = capabilities
    ? availableFormats(kind, capabilities)
    : FORMATS.filter((each) => listedUnder(each) === kind);
  return (
    <ControlLabel>
      <Row alignment="center" spacing={spacing.lg} style={{ paddingVertical: spacing.xs }}>
        <FormText as="label">{LABELS[kind]}</FormText>
        <Spacer flexible />
        {/* Picker takes no label or modifiers of its own. */}
        <Row modifiers={spokenName(LABELS[kind])}>
          <Picker selectedValue={value} onValueChange={onChange}>
            {formats.map(({ id, label }) => (
              <Picker.Item key={id} value={id} label={label} />
            ))}
          </Picker>
        </Row>
      </Row>
    </ControlLabel>
  );
}
