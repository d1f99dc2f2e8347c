import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';

import { PALETTE } from '../globalStyles/palette.js';

const Decoration = ({ name, size = 24, color = PALETTE.accent }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

/** A Material Design icon. It is decoration: the control around it carries the label. */
export const Glyph = memo(Decoration);
