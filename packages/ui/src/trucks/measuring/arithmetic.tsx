import { buildArithmeticLines, type Bed } from '@debris/core/trucks/capacity';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Panel, Row, Rule } from '../../kit/layout';
import { Text } from '../../kit/text';
import { BedDrawing } from './bed-drawing';

export function Arithmetic({ bed }: { bed: Bed }) {
  return (
    <View role="group" aria-label="Arithmetic">
      <Panel gap="s">
        <BedDrawing bed={bed} />
        {buildArithmeticLines(bed).map(({ name, working, result }, index) => (
          <Fragment key={index}>
            <Rule />
            <View>
              <Row spread>
                <Text kind="strong">{name}</Text>
                <Text kind="strong">{result}</Text>
              </Row>
              {working ? <Text kind="hint">{working}</Text> : null}
            </View>
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}
