import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen generates the native interfaces from this one, and requires the name `Spec`. */
export interface Spec extends TurboModule {
  writeWidgetData(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetStore');
