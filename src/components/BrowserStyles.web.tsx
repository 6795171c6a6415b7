import type { ReactElement } from 'react';

import { MIN_TARGET, radii, spacing, typeRamp, useTheme } from '@/theme';

/** What props can't reach in a browser: the libraries' switches and menus are under 44 points, in other colours. */
export function BrowserStyles(): ReactElement {
  const { colors } = useTheme();
  const [target, body] = [`${MIN_TARGET}px`, `${typeRamp.body.fontSize}px`];
  return (
    <style>{`
      body {
        --expo-ui-background: ${colors.card};
        --expo-ui-foreground: ${colors.text};
        --expo-ui-gray-100: ${colors.fill};
        --expo-ui-gray-300: ${colors.separator};
        --expo-ui-gray-500: ${colors.secondary};
      }
      :focus-visible:not(input) { outline: 2px solid ${colors.accent}; outline-offset: -2px; }
      body input[role='switch'] {
        inset: 50% auto auto 50%;
        translate: -50% -50%;
        width: max(100%, ${target});
        height: max(100%, ${target});
        pointer-events: auto !important;
        z-index: 1;
        cursor: pointer;
      }
      div:has(> input[role='switch']) > :nth-child(1) { height: 100%; border-radius: ${radii.round}px !important; }
      div:has(> input[role='switch']) > :nth-child(2) { clip-path: circle(42%); }
      div:has(> input[role='switch']:focus-visible) { outline: 2px solid ${colors.accent}; outline-offset: 2px; }
      body label:has(input[role='switch']) { justify-content: space-between; padding-block: ${spacing.md}px; }
      body label:has(input[role='switch']) > * { font-size: ${body}; }
      body select[class] {
        height: ${target};
        width: 8.5em;
        border: none;
        border-radius: ${radii.chip}px;
        background: ${colors.fill};
        color: ${colors.text};
        font-size: ${body};
      }
    `}</style>
  );
}
