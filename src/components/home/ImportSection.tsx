import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCanPaste } from '@/hooks/use-can-paste';
import { useImport } from '@/hooks/use-import';
import { spacing, useTheme } from '@/theme';

import { Icon, IconTile } from '../Icon';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { PhotoAccessNotice } from '../PhotoAccessNotice';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { LinkSheet } from './LinkSheet';

const SOURCES = [
  {
    origin: 'photos',
    label: 'Photos',
    detail: 'A photo, video or GIF from your library',
    icon: 'images',
    tint: 'orange',
  },
  { origin: 'files', label: 'Files', detail: 'Any picture, video or audio file', icon: 'folder-open', tint: 'blue' },
  { origin: 'clipboard', label: 'Paste', detail: 'An image that you copied', icon: 'clipboard', tint: 'purple' },
  { origin: 'link', label: 'Link', detail: 'Download a file of up to 150 MB', icon: 'link', tint: 'green' },
] as const;

export function ImportSection(): ReactElement {
  const { colors } = useTheme();
  const { busyWith, error, photosDenied, importFrom } = useImport();
  const canPaste = useCanPaste();
  const [isLinkOpen, setLinkOpen] = useState(false);
  const sources = SOURCES.filter(({ origin }) => canPaste || origin !== 'clipboard');
  return (
    <>
      <Section title="Convert or compress" footer="Everything is done on this device. Nothing is uploaded.">
        {sources.map(({ origin, label, detail, icon, tint }) => (
          <Touchable
            key={origin}
            aria-label={label}
            aria-busy={busyWith === origin}
            accessibilityHint={detail}
            disabled={Boolean(busyWith) && busyWith !== origin}
            onPress={() => (origin === 'link' ? setLinkOpen(true) : void importFrom(origin))}
            style={styles.row}
          >
            <IconTile name={icon} tint={tint} size={48} />
            <View style={styles.text}>
              <Label variant="headline">{label}</Label>
              <Label variant="footnote" tone="secondary">
                {busyWith === origin ? 'Opening…' : detail}
              </Label>
            </View>
            {busyWith === origin ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="chevron-forward" size={18} />
            )}
          </Touchable>
        ))}
      </Section>
      {error ? <Notice tone="danger" message={error} /> : null}
      {photosDenied && (
        <PhotoAccessNotice message="Photo access is off for this app. Allow it in Settings, or import from Files." />
      )}
      {isLinkOpen && <LinkSheet onClose={() => setLinkOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
});
