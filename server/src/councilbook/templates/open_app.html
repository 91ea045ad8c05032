{% extends "page.html" %}
{% block title %}Open the app{% endblock %}
{% block content %}
<h1>Continue in Councilbook</h1>
<p>Open this page on the phone where Councilbook is installed.</p>
<a class="button" href="{{ app_url }}">Open Councilbook</a>
{% endblock %}
