import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCanPaste } from '@/hooks/use-can-paste';
import { useImport } from '@/hooks/use-import';
import { useIncomingFiles } from '@/hooks/use-incoming-files';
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
    detail: 'One or many photos, videos and GIFs',
    icon: 'images',
    tint: 'orange',
  },
  { origin: 'files', label: 'Files', detail: 'Any pictures, videos or audio files', icon: 'folder-open', tint: 'blue' },
  { origin: 'clipboard', label: 'Paste', detail: 'An image that you copied', icon: 'clipboard', tint: 'purple' },
  { origin: 'link', label: 'Link', detail: 'Download a file of up to 150 MB', icon: 'link', tint: 'green' },
] as const;

export function ImportSection(): ReactElement {
  const { colors } = useTheme();
  const { busyWith, progress, error, photosDenied, importFrom, dismissMessages } = useImport();
  const canPaste = useCanPaste();
  const [isLinkOpen, setLinkOpen] = useState(false);
  const sources = SOURCES.filter(({ origin }) => canPaste || origin !== 'clipboard');
  const isDraggedOver = useIncomingFiles(Boolean(busyWith), () => {
    setLinkOpen(false);
    void importFrom('share');
  });
  const opening = progress ? `Opening ${progress.done} of ${progress.total}…` : 'Opening…';

  function openLinkSheet(): void {
    dismissMessages();
    setLinkOpen(true);
  }

  return (
    <>
      {isDraggedOver && <Notice message="Drop the files to convert them." />}
      {busyWith === 'share' && <Notice message={opening} />}
      <Section title="Convert or compress" footer="Everything is done on this device. Nothing is uploaded.">
        {sources.map(({ origin, label, detail, icon, tint }) => (
          <Touchable
            key={origin}
            aria-label={label}
            aria-busy={busyWith === origin}
            accessibilityHint={detail}
            disabled={Boolean(busyWith) && busyWith !== origin}
            onPress={() => (origin === 'link' ? openLinkSheet() : void importFrom(origin))}
            style={styles.row}
          >
            <IconTile name={icon} tint={tint} size={48} />
            <View style={styles.text}>
              <Label variant="headline">{label}</Label>
              <Label variant="footnote" tone="secondary">
                {busyWith === origin ? opening : detail}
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
