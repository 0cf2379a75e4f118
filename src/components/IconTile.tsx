import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({ name }: { name: IconName }) {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} size={22} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
}));
