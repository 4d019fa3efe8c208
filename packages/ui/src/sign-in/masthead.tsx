import { StyleSheet, View } from 'react-native';
import { Drawing } from '../kit/drawing';
import { Ruler } from '../kit/ruler';
import { Heading, Text } from '../kit/text';
import { colors, space } from '../kit/theme';

/** A band across the top of a phone's screen, or half of a wide window. */
export function Masthead({ wide }: { wide: boolean }) {
  return (
    <View style={wide ? styles.half : styles.band}>
      <Drawing of="truck" width={wide ? 380 : 150} reversed />
      <View style={styles.words}>
        <Heading level={1} kind={wide ? 'figure' : 'id'} color="sheet">
          Debris Operations Field
        </Heading>
        {wide && (
          <Text color="blueTint">Every load documented, from the curb to the county’s claim.</Text>
        )}
      </View>
      <Ruler />
    </View>
  );
}

const styles = StyleSheet.create({
  half: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xl,
    padding: 2 * space.xl,
    backgroundColor: colors.blue,
  },
  band: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -space.l,
    marginBottom: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.xl,
    backgroundColor: colors.blue,
  },
  words: { flexShrink: 1, gap: space.s },
});
