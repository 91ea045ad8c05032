{% extends "page.html" %}
{% block content %}
{% set messages = {
  "invalid_email": "That doesn’t look like an email address. Check it and try again.",
  "code_expired": "That code no longer works. Ask for a new one.",
  "rate_limited": "There have been too many tries. Please wait an hour or so and try again.",
  "unavailable": "We can’t send or check codes right now. Please try again in a few minutes.",
} %}
<h1>Sign in to Councilbook</h1>
<p>We’ll email you a six-digit code. There’s no password to remember.</p>
<form method="post" action="/auth/authorize?{{ query }}">
  <label for="email">Email address</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" autocapitalize="none"
    maxlength="254" required autofocus {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p id="error" role="alert">{{ messages[error] }}</p>{% endif %}
  <button>Email me a code</button>
</form>
{% endblock %}
