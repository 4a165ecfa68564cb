{% extends "admin/login.html" %}

{% block title %}Too many attempts | Galpi{% endblock %}
{% block branding %}<div id="site-name"><a href="{% url 'admin:index' %}">Galpi back office</a></div>{% endblock %}

{% block content %}
<p class="errornote">Too many failed login attempts. Wait 15 minutes, then try again.</p>
{% endblock %}
