import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII, TAB_BAR_OVERLAP } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useSpringValue from '../../hooks/useSpringValue';
import TabButton from './TabButton';

const DISC_SIZE = 60;
const DISC_PROTRUSION = 16;
const HORIZONTAL_PADDING = 2;

export default function BottomTabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();
  const tabWidth = (useWindowDimensions().width - 2 * HORIZONTAL_PADDING) / state.routes.length;
  const discOffset = useSpringValue(
    HORIZONTAL_PADDING + (state.index + 0.5) * tabWidth - DISC_SIZE / 2,
  );
  const discOffsetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: discOffset.get() }] }),
    [discOffset],
  );

  function handlePress(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.tint, paddingBottom: insets.bottom }]}
    >
      <Animated.View
        style={[
          styles.disc,
          { backgroundColor: colors.primary, borderColor: colors.background },
          discOffsetStyle,
        ]}
      />
      {state.routes.map((route, index) => {
        const { title, icon, Badge } = descriptors[route.key].options;
        return (
          <TabButton
            key={route.key}
            label={title}
            icon={icon}
            Badge={Badge}
            width={tabWidth}
            selected={index === state.index}
            onPress={() => handlePress(route)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    flexDirection: 'row',
    marginTop: DISC_PROTRUSION - TAB_BAR_OVERLAP,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  disc: {
    borderRadius: DISC_SIZE / 2,
    borderWidth: 6,
    height: DISC_SIZE,
    left: 0,
    position: 'absolute',
    top: -DISC_PROTRUSION,
    width: DISC_SIZE,
  },
});
