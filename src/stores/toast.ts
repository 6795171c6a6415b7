import { create } from 'zustand';

/** A new object each time, so that the same words said twice are shown twice. */
export const useToast = create<{ toast?: { message: string } }>(() => ({}));

/** Confirms an action whose outcome isn't on screen. */
export const showToast = (message: string): void => useToast.setState({ toast: { message } });

export const hideToast = (): void => useToast.setState({ toast: undefined });
