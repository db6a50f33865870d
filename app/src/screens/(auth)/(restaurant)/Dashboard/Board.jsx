import { Columns, Grid } from '../../../../components/molecules';
import { useLayout } from '../../../../utils/layout';

const TILE_WIDTH = 140;

/** Where the tiles go. Upright, the graph spans both columns. Tiles with long amounts get a row each. */
export function Board({ revenue, money, floor, house, alerts, longestAmount }) {
  const moneyTiles = (
    <Grid minWidth={TILE_WIDTH} longestAmount={longestAmount}>
      {money}
    </Grid>
  );
  const liveTiles = (
    <>
      <Grid minWidth={TILE_WIDTH} longestAmount={longestAmount}>
        {floor}
      </Grid>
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
