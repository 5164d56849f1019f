import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** Returns a `KernelInstance`, whose functions codegen cannot describe. */
    createInstance(): CodegenTypes.UnsafeObject;
    /** Copies at most `maxLength` characters of ASCII `text` into `target`, from `byteOffset`. */
    copyText(text: string, target: ArrayBuffer, byteOffset: CodegenTypes.Int32, maxLength: CodegenTypes.Int32): void;
}

// The suffix tells codegen that the module is written in C++ for both platforms.
export default TurboModuleRegistry.getEnforcing<Spec>('KernelsCxx');
