{% extends "page.html" %}
{% block content %}
<h1>Start from the app</h1>
<p>This sign-in link isn’t complete. Close this page and tap Sign in again in Councilbook.</p>
{% endblock %}
