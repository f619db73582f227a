import {
  MAX_BUFFERED_ROWS,
  runWithDatePartitions,
} from '../../../functions/repositories/partitionRepository';

it('groups by date the rows from before and after a flush', async () => {
  const laterRows = Array(MAX_BUFFERED_ROWS).fill({ date: '2027-01-02' });
  const rowCounts = await runWithDatePartitions(partitions => {
    partitions.addRows(laterRows);
    partitions.addRows([{ date: '2027-01-01' }, { date: '2027-01-02' }]);
    return partitions
      .listDates()
      .map(date => [date, partitions.readRows(date).length]);
  });
  expect(rowCounts).toEqual([
    ['2027-01-01', 1],
    ['2027-01-02', MAX_BUFFERED_ROWS + 1],
  ]);
});
