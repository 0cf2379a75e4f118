import { createWidgetStore } from './createWidgetStore';

test('passes the JSON document to the native module', async () => {
  const writeWidgetData = jest.fn().mockResolvedValue(undefined);
  await createWidgetStore({ writeWidgetData }).writeWidgetData(
    '{"snapshots":[]}',
  );
  expect(writeWidgetData).toHaveBeenCalledWith('{"snapshots":[]}');
});

test('rejects when the native write fails', async () => {
  const error = new Error('widget_write_failed');
  const widgetStore = createWidgetStore({
    writeWidgetData: () => Promise.reject(error),
  });
  await expect(widgetStore.writeWidgetData('{}')).rejects.toBe(error);
});
