import { StyleSheet } from 'react-native';

import { SIZE } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Panel } from './panel';

export type TileColour = 'primary' | 'green' | 'amber' | 'red' | 'wash';

type Props = { icon: IconName; colour?: TileColour };

export function IconTile({ icon, colour = 'primary' }: Props) {
  return (
    <Panel fill={colour} style={styles.tile}>
      <Icon name={icon} colour={colour === 'wash' ? 'muted' : 'onFill'} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
