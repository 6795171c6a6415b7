import { concat, latin1, lengthOf, startsWith } from '../../containers/bytes';
import { assembleHeif, type NewItem } from '../../containers/heif/assemble';
import { itemData, type HeifEntity, type HeifFile, type HeifItem } from '../../containers/heif/items';
import { heifTrailer, rolesIn } from '../../containers/heif/roles';
import { exifBlockIn, exifItemData, isExifItem, isXmpItem, tagItems } from '../../containers/heif/tag-items';
import { bodiesAt, type Box } from '../../containers/mp4/boxes';
import { movedTrailer } from '../../containers/trailer';
import { failure } from '../../model/failure';
import type { SiftedFile, TagBlocks } from './blocks';
import { exifTreeOf, siftExif } from './exif/sift';
import { exifBlockOf } from './exif/write';
import { siftProfile } from './profile';
import { innerSieve, keepsUnknown, type Sieve } from './sieve';
import { siftTrailer } from './trailer';
import { siftXmp } from './xmp/sift';

/** How a picture is coded, sized, coloured and turned. Other properties hold such things as captions and times. */
// prettier-ignore
const PICTURE_PROPERTIES = [
  'hvcC', 'av1C', 'avcC', 'jpgC', 'lhvC', 'oinf', 'tols', 'lsel', 'a1op', 'a1lx', 'ispe', 'pixi', 'pasp', 'rloc', 'auxC',
  'irot', 'imir', 'clap', 'iscl', 'rref', 'colr', 'clli', 'mdcv', 'cclv', 'amve', 'reve', 'ndwt', 'cmin', 'cmex', 'dadj',
];

const profileIn = ({ type, body }: Box): Uint8Array | undefined =>
  type === 'colr' && !startsWith(body, 'nclx') ? body.subarray(4) : undefined;

function siftProperty(property: Box, sieve: Sieve): Box | undefined {
  const { type, body } = property;
  if (!profileIn(property))
    return PICTURE_PROPERTIES.includes(type) || keepsUnknown(sieve, body) ? property : undefined;
  const icc = siftProfile(profileIn(property), sieve);
  return icc && (icc.buffer === body.buffer ? property : { type, body: concat([body.subarray(0, 4), icc]) });
}

/** Gives a function that sifts an item's properties. Items share them, so each is judged once. */
function propertySifter(sieve: Sieve): <Entity extends HeifEntity>(entity: Entity) => Entity {
  const judged = new Map<Box, Box | undefined>();
  return (entity) => ({
    ...entity,
    associations: entity.associations.flatMap(({ box, isEssential }) => {
      if (!judged.has(box)) judged.set(box, siftProperty(box, sieve));
      const kept = judged.get(box);
      return kept ? { box: kept, isEssential } : [];
    }),
  });
}

/** For any item that is neither a picture nor the main picture's EXIF or XMP. */
function siftDescription(item: HeifItem, data: Uint8Array, sieve: Sieve): Uint8Array[] | undefined {
  if (isExifItem(item)) {
    const block = exifBlockOf(siftExif(exifTreeOf(exifBlockIn(data)), innerSieve(sieve)));
    return block && exifItemData(block);
  }
  if (!isXmpItem(item)) return keepsUnknown(sieve, data) ? [data] : undefined;
  const packet = siftXmp(data, innerSieve(sieve), { hasLayer: true });
  return packet && [packet];
}

export function siftHeif(file: HeifFile, sieve: Sieve): SiftedFile {
  const { shown, hasGainMap, extras, descriptions } = rolesIn(file);
  const dataOf = (item: HeifItem): Uint8Array => itemData(file, item);
  const pictures = [...shown, ...[...extras].filter((item) => sieve.keeps(['extraPictures'], dataOf(item)))];
  // Items may share their bytes, but not so often that a small file becomes a huge copy.
  if (lengthOf(pictures.flatMap(({ extents }) => extents)) > 2 * file.bytes.length + 16e6) throw failure('damaged');
  const contents = new Map<number, Uint8Array[] | undefined>(pictures.map((item) => [item.id, [dataOf(item)]]));

  const subjectsOf = ({ references }: HeifItem): number[] =>
    references.filter(({ type }) => type === 'cdsc').map(({ to }) => to);
  const isAbout = (item: HeifItem, isSubject: (id: number) => boolean): boolean =>
    subjectsOf(item).length === 0 || subjectsOf(item).some(isSubject);
  const aboutPrimary = descriptions.filter((item) => isAbout(item, (id) => id === file.primary.id));
  const [exifItem, xmpItem] = [[...aboutPrimary, ...descriptions].find(isExifItem), aboutPrimary.find(isXmpItem)];
  for (const item of descriptions.filter((each) => isAbout(each, (id) => contents.has(id)))) {
    if (item !== exifItem && item !== xmpItem) contents.set(item.id, siftDescription(item, dataOf(item), sieve));
  }

  const siftProperties = propertySifter(sieve);
  const infos = [...file.items.values()]
    .filter((item) => contents.get(item.id))
    .map((item) => ({
      ...siftProperties(item),
      name: item.name && sieve.keeps([], latin1(item.name)) ? item.name : '',
    }));
  const groups = file.groups
    .map((group) => ({ ...group, members: group.members.filter((id) => contents.get(id)) }))
    .filter(({ members }) => members.length > 1)
    .map(siftProperties);
  const trailer = siftTrailer(heifTrailer(file), sieve);

  function write({ exif: tree, xmp }: TagBlocks): Uint8Array[] {
    const firstFreeId = 1 + [...file.items.values(), ...file.groups].reduce((most, { id }) => Math.max(most, id), 0);
    const about = [...new Set([file.primary.id, ...aboutPrimary.flatMap(subjectsOf)])].filter((id) => contents.get(id));
    const tags = tagItems({ exif: exifBlockOf(tree), xmp }, about, firstFreeId);
    const items = infos.flatMap((item): NewItem[] => {
      const data = contents.get(item.id);
      return data ? [{ ...item, data, references: item.references.filter(({ to }) => contents.get(to)) }] : [];
    });
    const [brands] = bodiesAt(file.bytes, 'ftyp');
    const parts = assembleHeif({ brands, primaryId: file.primary.id, items: [...items, ...tags], groups });
    return [...parts, ...(trailer ? movedTrailer(trailer, lengthOf(parts)) : [])];
  }

  const blocks = {
    exif: siftExif(exifTreeOf(exifItem && exifBlockIn(dataOf(exifItem))), sieve, hasGainMap),
    xmp: siftXmp(xmpItem && dataOf(xmpItem), sieve, { hasLayer: hasGainMap, keepsTrailer: Boolean(trailer) }),
    icc: infos.flatMap(({ associations }) => associations.flatMap(({ box }) => profileIn(box) ?? []))[0],
  };
  return { blocks, hasGainMap, write };
}
