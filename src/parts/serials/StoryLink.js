import { useNavigation } from '@react-navigation/native';

import { Tappable } from '../../widgets/Tappable.js';

/** A `Tappable` that opens a unit's story. */
export const StoryLink = ({ serialId, ...tappableProps }) => {
  const navigation = useNavigation();
  const open = () => navigation.navigate('SerialStory', { serialId });
  return <Tappable {...tappableProps} onPress={open} />;
};
