<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Promo feedback</title>
    <link rel="stylesheet" href="survey.css" />
    <script type="module" src="survey.js"></script>
  </head>
  <body>
    <form>
      <header>
        <p>Pomela citrus week</p>
        <h1>How is the promotion going?</h1>
      </header>
      <fieldset>
        <legend>Shopper interest</legend>
        <label><input type="radio" name="interest" value="Low" required /> Low</label>
        <label><input type="radio" name="interest" value="Medium" /> Medium</label>
        <label><input type="radio" name="interest" value="High" /> High</label>
      </fieldset>
      <label class="field">
        What did shoppers say?
        <textarea name="comments" rows="3" maxlength="1000"></textarea>
      </label>
      <label class="field">
        Photo of the promotion
        <input type="file" name="photo" accept="image/*" capture="environment" />
      </label>
      <img alt="Your photo" hidden />
      <button>Send answers</button>
    </form>
  </body>
</html>
