export async function openSettings() {
  alert('In the preview, permissions are under the icon in the address bar.');
}
