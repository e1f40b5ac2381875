import {setStringAsync} from "expo-clipboard";

/** Resolves to "copied": the browser's stand-in for a share sheet is the clipboard. */
export async function shareText(message) {
  await setStringAsync(message);
  return "copied";
}

export async function shareFile({name, type, content}) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], {type}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60000);
  return "shared";
}
