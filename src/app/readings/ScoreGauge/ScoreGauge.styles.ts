import { StyleSheet } from 'react-native';

export const GAUGE = { width: 124, height: 70, radius: 55, stroke: 11 };

export const styles = StyleSheet.create({
  gauge: { width: GAUGE.width },
  score: { position: 'absolute', left: 0, right: 0, top: 28 },
});
