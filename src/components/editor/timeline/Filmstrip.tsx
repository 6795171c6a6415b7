import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tile } from '@/hooks/editor/filmstrip';
import type { Span } from '@/hooks/editor/span';

import { FrameImage } from '../FrameImage';
import { along } from './along';

const TILE_WIDTH = 60;
const MOST_TILES = 16;

export const tilesAcross = (width: number): number => Math.min(MOST_TILES, Math.ceil(width / TILE_WIDTH));

export function Filmstrip({ tiles, view }: { tiles: Tile[]; view: Span }): ReactElement {
  return (
    <View accessible role="img" aria-label="Filmstrip" style={StyleSheet.absoluteFill}>
      {tiles.map((tile) => (
        <View key={tile.atMs} style={along(tile, view)}>
          {tile.uri && <FrameImage source={tile.uri} contentFit="cover" />}
        </View>
      ))}
    </View>
  );
}
