// What MainActivity.kt and SceneDelegate.swift tell the app about its build.

export interface BuildSettings {
  serverUrl: string;
  hasMapsKey: boolean;
}
