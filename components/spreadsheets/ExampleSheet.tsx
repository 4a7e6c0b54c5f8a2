import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

const EXAMPLE_ROWS = [
  ['Tank', 'Species', 'Qty', 'Price'],
  ['A1', 'Guppy', '5M/7F', '6'],
  ['A2', 'Koi angel', 'pair', '25'],
  ['A3', 'Neon tetra', '30+', ''],
];
const COLUMN_WEIGHTS = [2, 3.6, 2.6, 2.2];

export function ExampleSheet() {
  return (
    <View
      accessible
      role="img"
      aria-label="An example sheet with the columns Tank, Species, Qty and Price"
      className="overflow-hidden rounded-xl border border-border"
    >
      {EXAMPLE_ROWS.map((cells, rowIndex) => (
        <View
          key={cells[0]}
          className={`flex-row ${rowIndex === 0 ? 'bg-green-soft' : 'border-t border-border'}`}
        >
          {cells.map((text, columnIndex) => (
            <View
              key={columnIndex}
              className={`px-2 py-1.5 ${columnIndex > 0 ? 'border-l border-border' : ''}`}
              style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
            >
              <AppText
                variant="meta"
                color={rowIndex === 0 ? 'green' : 'foreground'}
                className={rowIndex === 0 ? 'font-bold' : ''}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {text}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
