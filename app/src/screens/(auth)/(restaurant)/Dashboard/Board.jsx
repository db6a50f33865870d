import { Columns, Grid } from '../../../../components/molecules';
import { useLayout } from '../../../../utils/layout';

const TILE_WIDTH = 140;
const WIDTH_PER_CHARACTER = 12;

/** Where the tiles go. Upright, the graph spans both columns. Tiles with long amounts get a row each. */
export function Board({ revenue, money, floor, house, alerts, longestAmount = 0 }) {
  const amountWidth = Math.max(TILE_WIDTH, longestAmount * WIDTH_PER_CHARACTER);
  const moneyTiles = <Grid minWidth={amountWidth}>{money}</Grid>;
  const liveTiles = (
    <>
      <Grid minWidth={amountWidth}>{floor}</Grid>
      <Grid minWidth={TILE_WIDTH}>{house}</Grid>
    </>
  );
  const { isWide } = useLayout();
  return (
    <Columns
      lead={revenue}
      left={
        <>
          {moneyTiles}
          {!isWide && liveTiles}
        </>
      }
      right={
        <>
          {isWide && liveTiles}
          {alerts}
        </>
      }
    />
  );
}
