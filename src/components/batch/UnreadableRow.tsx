import type { ReactElement, ReactNode } from 'react';

import type { UnreadableFile } from '@/jobs';

import { FileRow, THUMBNAIL_SIDE } from '../history/FileRow';
import { IconTile } from '../Icon';

export const UnreadableRow = ({ file, trailing }: { file: UnreadableFile; trailing?: ReactNode }): ReactElement => (
  <FileRow
    thumbnail={<IconTile name="document" tint="blue" size={THUMBNAIL_SIDE} />}
    name={file.name}
    status={file.reason}
    tone="danger"
    trailing={trailing}
  />
);
