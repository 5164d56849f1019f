import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_17_API_LEVEL = 37;

let permissionRequest: Promise<unknown> | undefined;

/** Resolves to false if Android's local network permission is refused. iOS has no such query: it fails the browse. */
export async function ensureRuntimePermission(): Promise<boolean> {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) {
        return true;
    }

    // One request per launch: each pauses and resumes the activity, which restarts discovery.
    permissionRequest ??= PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK);
    await permissionRequest;
    return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK);
}
