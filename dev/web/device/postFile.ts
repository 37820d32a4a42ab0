import type { PostDocument } from '../../../services/device/Device';

export const postFile =
  (file: File): PostDocument =>
  (url, { headers, signal, onSent, onReply }) =>
    new Promise((resolve, reject) => {
      const form = new FormData();
      form.append('file', file);

      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      request.upload.onprogress = ({ loaded, total }) => onSent(loaded / total);
      request.onprogress = () => onReply(request.responseText);
      request.onloadend = () => {
        const { status, responseText: text } = request;
        if (status) resolve({ status, text });
        else reject(new Error('No reply'));
      };
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
