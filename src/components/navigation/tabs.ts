export const TABS = [
  { name: 'index', title: 'Home', icon: 'home', symbol: { default: 'house', selected: 'house.fill' } },
  { name: 'history', title: 'History', icon: 'time', symbol: { default: 'clock', selected: 'clock.fill' } },
  {
    name: 'settings',
    title: 'Settings',
    icon: 'settings',
    symbol: { default: 'gearshape', selected: 'gearshape.fill' },
  },
] as const;
