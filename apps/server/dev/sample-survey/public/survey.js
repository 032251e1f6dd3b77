const form = document.querySelector('form');
const photoPreview = document.querySelector('img');
const { interest, comments, photo } = form.elements;

function completeSurvey(answers) {
  const message = JSON.stringify({ type: 'survey_completed', answers });
  // The phone app injects `ReactNativeWebView`. The browser preview shows the page in a frame.
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

photo.addEventListener('change', () => {
  const [file] = photo.files;
  photoPreview.hidden = !file;
  if (file) photoPreview.src = URL.createObjectURL(file);
});

form.addEventListener('submit', (event) => {
  event.preventDefault();
  // A real survey would upload the photo to its own server, and answer with its address.
  completeSurvey({
    'Shopper interest': interest.value,
    'What shoppers said': comments.value,
    'Photo taken': photo.files.length > 0,
  });
});
