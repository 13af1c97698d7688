import { StyleSheet } from 'react-native';

export const GAUGE = { width: 220, height: 120, radius: 100, stroke: 16 };

export const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', width: GAUGE.width },
  score: { position: 'absolute', left: 0, right: 0, top: 44 },
  scale: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: 6 },
});
