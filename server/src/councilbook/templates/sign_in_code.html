{% extends "page.html" %}
{% block content %}
<h1>Check your email</h1>
<p>We sent a six-digit code to <strong>{{ challenge.email }}</strong>.</p>
<form method="post" action="/auth/verify?{{ query }}">
  <input type="hidden" name="challenge_id" value="{{ challenge.id }}">
  <label for="code">Six-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="12" required autofocus
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p id="error" role="alert">That code isn’t right. Check the newest email and try again.</p>{% endif %}
  <button>Sign in</button>
</form>
<a href="/auth/authorize?{{ query }}">Send a new code or change the address</a>
{% endblock %}
