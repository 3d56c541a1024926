// Crashlytics has no web SDK.
export function startCrashReports(): void {}

export function reportError(_error: unknown): void {}
