export const schedule = {
  statusLabel: '状態で絞り込む',
  statuses: { open: '未完了', done: '完了', all: 'すべて' },
  categoryLabel: '区分で絞り込む',
  allCategories: 'すべて',
  earlierYears: '前期までの未完了',
  monthProgress: '{{doneCount}}/{{totalCount}} 完了',
  showEarlierMonths_other: '以前の月を表示（{{count}}件）',
  finalReturn: '{{year}}の申告',
  empty: {
    title: '該当する期限はありません',
    open: 'この条件の期限は、すべて完了しています',
    done: '完了にした期限が、ここに並びます',
    all: 'この年度に、この区分の期限はありません',
    action: '絞り込みを解除',
  },
  emptyDay: {
    title: 'この日の期限はありません',
    message: '点のある日を選ぶと、その日の期限を表示します',
  },
};
