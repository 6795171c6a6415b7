import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSameSize, type SourceMedia } from '@/converter';
import { useFraming } from '@/hooks/editor/use-framing';
import { useEarlyTrials } from '@/hooks/editor/use-early-trials';
import { spacing } from '@/theme';

import { Notice } from '../Notice';
import { EditorFooter } from './EditorFooter';
import { EditorLayout } from './EditorLayout';
import { Stage } from './stage/Stage';
import { StillPicture } from './stage/StillPicture';
import { ShapeChips } from './tools/ShapeChips';
import { RotateTool, Tool, ToolRow } from './tools/ToolRow';
import { ZoomRow } from './tools/ZoomRow';

export function PictureEditor({ source }: { source: SourceMedia }): ReactElement {
  const [isCropping, setCropping] = useState(false);
  const framing = useFraming(source, isCropping);
  const size = { width: framing.crop.w, height: framing.crop.h };
  useEarlyTrials('image');

  const controls = (
    <View style={styles.controls}>
      {source.image?.animated && (
        <View style={styles.notice}>
          <Notice message="This picture is animated. Only its first frame is converted." />
        </View>
      )}
      {isCropping && <ZoomRow zoom={framing.zoom} />}
      {isCropping && <ShapeChips framing={framing} />}
      <ToolRow>
        <Tool
          label="Crop"
          icon="crop"
          isOn={isCropping}
          isUsed={!isSameSize(size, framing.picture)}
          onPress={() => setCropping(!isCropping)}
        />
        <RotateTool framing={framing} />
      </ToolRow>
    </View>
  );

  return (
    <EditorLayout
      source={source}
      controls={controls}
      footer={<EditorFooter size={size} onNext={() => router.push('/output')} />}
    >
      <Stage source={source} framing={framing}>
        <StillPicture source={source} framing={framing} />
      </Stage>
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingTop: spacing.sm },
  notice: { paddingHorizontal: spacing.lg },
});
