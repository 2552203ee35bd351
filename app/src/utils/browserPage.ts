// A phone has no page to name or to load again.

export function setPageTitle(_title: string): void {}

export function reloadPage(): void {}
