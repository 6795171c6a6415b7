import { FieldGroup, Host, Row, Spacer, Switch } from '@expo/ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { OutputKind } from '@/converter';
import { useCapabilities } from '@/hooks/use-capabilities';
import { useSettings, type Settings } from '@/stores/settings';
import { spacing, useTheme } from '@/theme';

import { FormAction } from './FormAction';
import { FormatPicker } from './FormatPicker';
import { FormText } from './FormText';
import { LICENCES, SOURCE_NOTE } from './licences';
import { spokenName } from './spoken-name';

const SWITCHES = [
  {
    setting: 'keepHistory',
    label: 'Keep history across launches',
    note: 'When off, converted files are cleared at the next launch.',
  },
  {
    setting: 'removeMetadataDefault',
    label: 'Remove metadata by default',
    note: 'Leaves out location, device and date tags.',
  },
] as const;

const KINDS: OutputKind[] = ['image', 'video', 'audio'];

// FieldGroup finds its sections, headers and footers by element type, so these can't be components.
const header = (text: string): ReactElement => (
  <FieldGroup.SectionHeader>
    <FormText as="heading">{text}</FormText>
  </FieldGroup.SectionHeader>
);

const footer = (text: string): ReactElement => (
  <FieldGroup.SectionFooter>
    <FormText as="note">{text}</FormText>
  </FieldGroup.SectionFooter>
);

/** The platform's own grouped form: SwiftUI, Jetpack Compose or HTML. */
export function SettingsForm({ onChange }: { onChange: (change: Partial<Settings>) => void }): ReactElement {
  const { colors } = useTheme();
  const settings = useSettings();
  const { capabilities } = useCapabilities();
  const { defaultFormats } = settings;

  return (
    <Host seedColor={colors.accent} style={styles.host}>
      <FieldGroup style={{ backgroundColor: colors.page }}>
        {SWITCHES.map(({ setting, label, note }) => (
          <FieldGroup.Section key={setting}>
            <Switch
              label={label}
              modifiers={spokenName(label)}
              value={settings[setting]}
              onValueChange={(isOn) => onChange({ [setting]: isOn })}
            />
            {footer(note)}
          </FieldGroup.Section>
        ))}
        <FieldGroup.Section>
          {header('Default formats')}
          {KINDS.map((kind) => (
            <FormatPicker
              key={kind}
              kind={kind}
              capabilities={capabilities}
              value={defaultFormats[kind]}
              onChange={(format) => onChange({ defaultFormats: { ...defaultFormats, [kind]: format } })}
            />
          ))}
        </FieldGroup.Section>
        <FieldGroup.Section>
          <FormAction label="Check this device" onPress={() => router.push('/device-check')} />
          {footer('Tries every format on test files, in about a minute.')}
        </FieldGroup.Section>
        <FieldGroup.Section>
          {header('Open source')}
          {LICENCES.map(({ name, licence }) => (
            <Row key={name} alignment="center" spacing={spacing.sm}>
              <FormText as="label">{name}</FormText>
              <Spacer flexible />
              <FormText as="value">{licence}</FormText>
            </Row>
          ))}
          {footer(SOURCE_NOTE)}
        </FieldGroup.Section>
      </FieldGroup>
    </Host>
  );
}

// The form brings margins of its own.
const styles = StyleSheet.create({ host: { flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.lg } });
