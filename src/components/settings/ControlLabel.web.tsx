import type { ReactElement, ReactNode } from 'react';

/** Names the control inside it by the text inside it. */
export const ControlLabel = ({ children }: { children: ReactNode }): ReactElement => <label>{children}</label>;
