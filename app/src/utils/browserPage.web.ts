export function setPageTitle(title: string): void {
  document.title = title;
}

export function reloadPage(): void {
  window.location.reload();
}
