import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { colors, layout, spacing } from '../theme';

const TAB_ICONS = {
  Home: 'home',
  Parks: 'compass',
  Calendar: 'calendar',
  History: 'time',
};

// VoiceOver has no trait for "tab".
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const TabBar = ({ state, navigation, insets }) => (
  <View
    style={[
      styles.bar,
      {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      },
    ]}
  >
    <View role="tablist" style={[layout.column, styles.tabs]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            label={name}
            aria-selected={isActive}
            onPress={() => {
              // useScrollToTop listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            {isActive && <View style={styles.activeLine} />}
            <Icon
              name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
            />
            <AppText
              variant={isActive ? 'badge' : 'caption'}
              color={colors.text}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.forest },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: spacing.small,
  },
  activeLine: {
    position: 'absolute',
    top: 0,
    width: 44,
    height: 2,
    backgroundColor: colors.text,
  },
});

export default TabBar;
