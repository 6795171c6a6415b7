import type { UniversalBaseProps } from '@expo/ui';

/** Modifiers that name a native control for screen readers. A browser takes the name from the label around it. */
export const spokenName = (_name: string): UniversalBaseProps['modifiers'] => undefined;
