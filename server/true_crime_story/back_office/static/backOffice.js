// Enhancements only: every page works without this file.

const LOCAL_TIME_FORMATS = {
  release: { weekday: 'short', hour: '2-digit', minute: '2-digit', timeZoneName: 'short' },
  full: { dateStyle: 'medium', timeStyle: 'short' },
};

let hasUnsavedChanges = document.querySelector('[data-unsaved]') !== null;

function showLocalTimes() {
  for (const element of document.querySelectorAll('time[data-format]')) {
    const format = LOCAL_TIME_FORMATS[element.dataset.format];
    element.textContent = new Date(element.dateTime).toLocaleString('en-GB', format);
  }
}

function selectLinkedLine() {
  const textarea = document.querySelector('textarea');
  const lineNumber = Number(location.hash.match(/^#line-(\d+)$/)?.[1]);
  if (!textarea || !lineNumber) return;
  const lines = textarea.value.split('\n');
  const start = lines.slice(0, lineNumber - 1).reduce((sum, line) => sum + line.length + 1, 0);
  // Focusing scrolls to a caret, but not to a range.
  textarea.setSelectionRange(start, start);
  textarea.blur();
  textarea.focus();
  textarea.setSelectionRange(start, start + (lines[lineNumber - 1] ?? '').length);
  // The list of problems can push the selected line behind the action bar.
  textarea.scrollIntoView({ block: 'nearest' });
}

function showUploadError(form, message) {
  form.querySelector('[data-progress]').hidden = true;
  form.querySelector('button').disabled = false;
  const banner = form.querySelector('[data-error]');
  banner.querySelector('div').textContent = message;
  banner.hidden = false;
}

function uploadWithProgress(form) {
  if (form.elements.archive.files[0].size > Number(form.dataset.maxSize)) {
    showUploadError(form, form.dataset.sizeError);
    return;
  }
  const progress = form.querySelector('[data-progress]');
  // Only XMLHttpRequest reports the progress of a request's body in every browser.
  const request = new XMLHttpRequest();
  request.open('POST', form.action);
  request.responseType = 'document';
  request.upload.onprogress = ({ loaded, total }) => {
    const percent = Math.floor((100 * loaded) / total);
    progress.querySelector('progress').value = percent;
    progress.querySelector('p').textContent =
      percent < 100 ? `Uploading… ${percent}%` : 'Checking the files…';
  };
  request.onloadend = () => {
    const main = request.response?.querySelector('main');
    if (!main) {
      showUploadError(form, 'The upload was interrupted. Check your connection and try again.');
      return;
    }
    // The response is the next page. Navigating to it would check the files a second time.
    document.title = request.response.title;
    document.querySelector('main').replaceWith(main);
    history.replaceState(null, '', request.responseURL);
    main.tabIndex = -1;
    main.focus();
    scrollTo(0, 0);
  };
  request.send(new FormData(form));
  form.querySelector('[data-error]').hidden = true;
  form.querySelector('button').disabled = true;
  progress.hidden = false;
}

document.addEventListener('submit', (event) => {
  if (event.target.matches('[data-guard-changes]')) hasUnsavedChanges = false;
  if (event.target.matches('[data-upload]')) {
    event.preventDefault();
    uploadWithProgress(event.target);
  } else {
    event.submitter?.setAttribute('aria-busy', 'true');
  }
});

document.addEventListener('input', ({ target }) => {
  if (target.form?.matches('[data-guard-changes]')) hasUnsavedChanges = true;
  if (target.files?.[0]) {
    target.form.querySelector('[data-file-name]').textContent = target.files[0].name;
  }
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});
window.addEventListener('hashchange', selectLinkedLine);

showLocalTimes();
selectLinkedLine();
