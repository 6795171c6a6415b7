export { Fragment as ControlLabel } from 'react';
