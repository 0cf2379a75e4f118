import type { WidgetStore } from '../WidgetStore';
import type { Spec } from './NativeWidgetStore';

export function createWidgetStore(nativeModule: Spec): WidgetStore {
  return { writeWidgetData: json => nativeModule.writeWidgetData(json) };
}
